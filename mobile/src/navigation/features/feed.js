import { ComposeScreen } from '../../screens/compose/ComposeScreen';
import { DraftRestorer } from '../../screens/compose/DraftRestorer';
import { FeedScreen } from '../../screens/feed/FeedScreen';
import { MyPostsScreen } from '../../screens/my-posts/MyPostsScreen';
import { PhotoScreen } from '../../screens/photo/PhotoScreen';

export const FEED_FEATURE = {
  tabs: { Feed: FeedScreen },
  screens: { Compose: ComposeScreen, MyPosts: MyPostsScreen },
  sheets: { Photo: PhotoScreen },
  observers: { DraftRestorer },
};
