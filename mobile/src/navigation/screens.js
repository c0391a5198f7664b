import { AboutScreen } from '../screens/about/AboutScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BlockedRidersScreen } from '../screens/blocked-riders/BlockedRidersScreen';
import { ChooseCommuteScreen } from '../screens/choose-commute/ChooseCommuteScreen';
import { CommunityRulesScreen } from '../screens/community-rules/CommunityRulesScreen';
import { ComposeScreen } from '../screens/compose/ComposeScreen';
import { DeleteAccountScreen } from '../screens/delete-account/DeleteAccountScreen';
import { EditNicknameSheet } from '../screens/edit-nickname/EditNicknameSheet';
import { IncidentsScreen } from '../screens/incidents/IncidentsScreen';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen';
import { MyPostsScreen } from '../screens/my-posts/MyPostsScreen';
import { MyReportsScreen } from '../screens/my-reports/MyReportsScreen';
import { NotificationSettingsScreen } from '../screens/notification-settings/NotificationSettingsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { PhotoScreen } from '../screens/photo/PhotoScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ReportFareSheet } from '../screens/report-fare/ReportFareSheet';
import { ReportIncidentSheet } from '../screens/report-incident/ReportIncidentSheet';
import { ReportQueueSheet } from '../screens/report-queue/ReportQueueSheet';
import { RouteDetailScreen } from '../screens/route-detail/RouteDetailScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { StationDetailScreen } from '../screens/station-detail/StationDetailScreen';
import { SuggestRouteSheet } from '../screens/suggest-route/SuggestRouteSheet';

export const SCREENS = {
  About: AboutScreen,
  Account: AccountScreen,
  BlockedRiders: BlockedRidersScreen,
  ChooseCommute: ChooseCommuteScreen,
  CommunityRules: CommunityRulesScreen,
  Compose: ComposeScreen,
  DeleteAccount: DeleteAccountScreen,
  Incidents: IncidentsScreen,
  Leaderboard: LeaderboardScreen,
  MyPosts: MyPostsScreen,
  MyReports: MyReportsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Outbox: OutboxScreen,
  Privacy: PrivacyScreen,
  RouteDetail: RouteDetailScreen,
  SignIn: SignInScreen,
  StationDetail: StationDetailScreen,
};

/** These are drawn over the screen that opened them. */
export const SHEETS = {
  EditNickname: EditNicknameSheet,
  Photo: PhotoScreen,
  ReportFare: ReportFareSheet,
  ReportIncident: ReportIncidentSheet,
  ReportQueue: ReportQueueSheet,
  SuggestRoute: SuggestRouteSheet,
};
