import { useNavigation } from '@react-navigation/native';
import { formatCount, formatReportAge, joinCaption } from '@trofare/common/format.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import { joinSpokenLabel } from '../utils/descriptions';
import { insertWordBreaks } from '../utils/display-names';
import { LEVEL_APPEARANCES } from '../utils/labels';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Notice } from './Notice';
import { PostPhoto } from './PostPhoto';
import { Text } from './Text';
import { Touchable } from './Touchable';

function TagLink({ tag: { icon, label, screenName, params } }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      aria-label={joinSpokenLabel(label)}
      onPress={() => navigation.navigate(screenName, params)}
      style={styles.tag}
    >
      <Badge tone="primary" icon={icon} label={label} />
    </Touchable>
  );
}

function LikeButton({ post: { isLiked, likeCount }, onPress }) {
  return (
    <Touchable
      aria-label={joinSpokenLabel(isLiked ? 'Unlike' : 'Like', formatCount(likeCount, 'like'))}
      onPress={onPress}
      style={styles.like}
    >
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={24}
        color={isLiked ? 'red' : 'textSecondary'}
      />
      <Text variant="label" color={isLiked ? 'text' : 'textSecondary'}>
        {likeCount > 0 ? likeCount : 'Like'}
      </Text>
    </Touchable>
  );
}

export function PostCard({ post, tag, now, onToggleLike, onOpenMenu }) {
  const { author, text, photoKey, status, createdAt, isOwn } = post;
  const levelLabel = LEVEL_APPEARANCES[author.level].label;

  return (
    <Card>
      <CardHeader
        leading={<Avatar displayName={author.displayName} />}
        title={insertWordBreaks(author.displayName)}
        caption={joinCaption(levelLabel, isOwn && 'you', formatReportAge(createdAt, now))}
      >
        <IconButton
          icon="dots-horizontal"
          label={`Options for the post by ${author.displayName}`}
          onPress={() => onOpenMenu(post)}
        />
      </CardHeader>
      {text ? <Text style={styles.text}>{text}</Text> : null}
      {photoKey ? <PostPhoto post={post} /> : null}
      {status === 'hidden' ? (
        <Notice
          icon="eye-off-outline"
          title="Under review"
          message="Other riders cannot see this post unless a moderator restores it."
        />
      ) : (
        <Row style={styles.footer}>
          {tag && <TagLink tag={tag} />}
          <LikeButton post={post} onPress={() => onToggleLike(post)} />
        </Row>
      )}
    </Card>
  );
}

// The negative margins let the 48 dp targets reach into the card's padding.
const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 23 },
  footer: { marginVertical: -spacing.sm },
  tag: { flexShrink: 1 },
  like: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginLeft: 'auto',
  },
});
