import { View } from 'react-native';
import { createStylesHook, radius, sizes } from '../styles/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function SkeletonBlock({ width = '100%', height = 14 }) {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** The top of a card: an avatar or icon, a title and a caption. */
export function SkeletonHeader() {
  return (
    <Row>
      <SkeletonBlock width={sizes.iconCircle} height={sizes.iconCircle} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={10} />
      </Column>
    </Row>
  );
}

function SkeletonRow() {
  return (
    <Row>
      <Column isFlexible gap="sm">
        <SkeletonBlock width="65%" />
        <SkeletonBlock width="45%" height={10} />
      </Column>
      <SkeletonBlock width={72} height={24} />
    </Row>
  );
}

/** `count` cards in the shape of the content that is loading: `children`, or a list row. */
export function Skeleton({ count = 5, children = <SkeletonRow /> }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: count }, (_value, index) => (
        <Card key={index}>{children}</Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { borderRadius: radius.control, backgroundColor: colors.border },
}));
