import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../hooks/useNow';
import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { usePagedList } from '../hooks/usePagedList';
import { usePostLikes } from '../hooks/usePostLikes';
import { usePostMenu } from '../hooks/usePostMenu';
import { usePostTags } from '../hooks/usePostTags';
import { useServices } from '../hooks/useServices';
import { useSignInGuard } from '../hooks/useSignInGuard';
import { fetchPostPage } from '../services/api/post.api';
import { getPostListsKey } from '../services/post-cache';
import { selectIsOnline } from '../store/connection.slice';
import { selectUserId } from '../store/session.slice';
import { describeLastUpdate } from '../utils/descriptions';
import { ConnectionNotice } from './ConnectionNotice';
import { ListScreen } from './ListScreen';
import { OutboxEntryCard } from './OutboxEntryCard';
import { PagedListFooter } from './PagedListFooter';
import { PostCard } from './PostCard';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Skeleton, SkeletonBlock, SkeletonHeader } from './Skeleton';
import { Caption } from './Text';

function PostSkeleton() {
  return (
    <Skeleton>
      <SkeletonHeader />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

function LastUpdateCaption({ query, now }) {
  const isOnline = useSelector(selectIsOnline);
  // ConnectionNotice gives the time in these two cases.
  if (!isOnline || query.isError) return null;
  return <Caption color="onHeaderSecondary">{describeLastUpdate(query, now)}</Caption>;
}

/** A screen of the post list `listName`, under the user's unsent posts. It takes ScreenFrame's props. */
export function PostListScreen({ listName, emptyState, ...frameProps }) {
  const navigation = useNavigation();
  const { http } = useServices();
  const now = useNow();
  const runSignedIn = useSignInGuard();
  const findTag = usePostTags();
  const openPostMenu = usePostMenu();
  const { applyPendingLike, toggleLike } = usePostLikes();
  const {
    query: postsQuery,
    items: posts,
    listProps,
    footerProps,
  } = usePagedList({
    queryKey: [...getPostListsKey(useSelector(selectUserId)), listName],
    fetchPage: (cursor) => fetchPostPage(http, listName, cursor),
  });
  const entries = useOutboxEntries('post', posts);
  const listRef = useRef(null);

  function openCompose() {
    // The new post will appear at the top.
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate('Compose');
  }

  return (
    <ListScreen
      {...frameProps}
      isRefreshable
      titleAccessory={<LastUpdateCaption query={postsQuery} now={now} />}
      addAction={{ label: 'Write a post', onPress: () => runSignedIn('write a post', openCompose) }}
      items={posts}
      renderItem={(post) => (
        <PostCard
          post={applyPendingLike(post)}
          tag={findTag(post)}
          now={now}
          onToggleLike={toggleLike}
          onOpenMenu={openPostMenu}
        />
      )}
      listFooter={posts.length > 0 && <PagedListFooter pluralNoun="posts" {...footerProps} />}
      listProps={{
        ...listProps,
        ref: listRef,
        testID: 'post-list',
        getItemType: ({ photoKey }) => (photoKey ? 'photo' : 'text'),
      }}
    >
      {postsQuery.data && <ConnectionNotice query={postsQuery} />}
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {!postsQuery.data && <QueryPlaceholder query={postsQuery} skeleton={<PostSkeleton />} />}
      {postsQuery.data && posts.length + entries.length === 0 && emptyState}
    </ListScreen>
  );
}
