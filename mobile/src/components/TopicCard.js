import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Row } from './Layout';
import { Text } from './Text';

/** One section of a page of text. */
export function TopicCard({ icon, tone, title, paragraphs }) {
  return (
    <Card>
      <Row>
        <IconCircle name={icon} tone={tone} />
        <Text role="heading" variant="section">
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
