// A screen's modules load when it first opens, so a launch evaluates only the tabs.

export const SCREENS = {
  About: () => require('../screens/about/AboutScreen').AboutScreen,
  Account: () => require('../screens/account/AccountScreen').AccountScreen,
  BlockedRiders: () => require('../screens/blocked-riders/BlockedRidersScreen').BlockedRidersScreen,
  ChooseCommute: () => require('../screens/choose-commute/ChooseCommuteScreen').ChooseCommuteScreen,
  CommunityRules: () =>
    require('../screens/community-rules/CommunityRulesScreen').CommunityRulesScreen,
  Compose: () => require('../screens/compose/ComposeScreen').ComposeScreen,
  DeleteAccount: () => require('../screens/delete-account/DeleteAccountScreen').DeleteAccountScreen,
  Incidents: () => require('../screens/incidents/IncidentsScreen').IncidentsScreen,
  Leaderboard: () => require('../screens/leaderboard/LeaderboardScreen').LeaderboardScreen,
  MyPosts: () => require('../screens/my-posts/MyPostsScreen').MyPostsScreen,
  MyReports: () => require('../screens/my-reports/MyReportsScreen').MyReportsScreen,
  NotificationSettings: () =>
    require('../screens/notification-settings/NotificationSettingsScreen')
      .NotificationSettingsScreen,
  Outbox: () => require('../screens/outbox/OutboxScreen').OutboxScreen,
  Privacy: () => require('../screens/privacy/PrivacyScreen').PrivacyScreen,
  RouteDetail: () => require('../screens/route-detail/RouteDetailScreen').RouteDetailScreen,
  SignIn: () => require('../screens/sign-in/SignInScreen').SignInScreen,
  StationDetail: () => require('../screens/station-detail/StationDetailScreen').StationDetailScreen,
};

/** These are drawn over the screen that opened them. */
export const SHEETS = {
  EditNickname: () => require('../screens/edit-nickname/EditNicknameSheet').EditNicknameSheet,
  Photo: () => require('../screens/photo/PhotoScreen').PhotoScreen,
  ReportFare: () => require('../screens/report-fare/ReportFareSheet').ReportFareSheet,
  ReportIncident: () =>
    require('../screens/report-incident/ReportIncidentSheet').ReportIncidentSheet,
  ReportQueue: () => require('../screens/report-queue/ReportQueueSheet').ReportQueueSheet,
  SuggestRoute: () => require('../screens/suggest-route/SuggestRouteSheet').SuggestRouteSheet,
};
