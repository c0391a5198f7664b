import { AboutScreen } from '../../screens/about/AboutScreen';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { BlockedRidersScreen } from '../../screens/blocked-riders/BlockedRidersScreen';
import { ChooseCommuteScreen } from '../../screens/choose-commute/ChooseCommuteScreen';
import { CommunityRulesScreen } from '../../screens/community-rules/CommunityRulesScreen';
import { DeleteAccountScreen } from '../../screens/delete-account/DeleteAccountScreen';
import { EditNicknameSheet } from '../../screens/edit-nickname/EditNicknameSheet';
import { LeaderboardScreen } from '../../screens/leaderboard/LeaderboardScreen';
import { LevelUpObserver } from '../../screens/level-up/LevelUpObserver';
import { MeScreen } from '../../screens/me/MeScreen';
import { MyReportsScreen } from '../../screens/my-reports/MyReportsScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';

export const ACCOUNT_FEATURE = {
  tabs: { Me: MeScreen },
  screens: {
    About: AboutScreen,
    Account: AccountScreen,
    BlockedRiders: BlockedRidersScreen,
    ChooseCommute: ChooseCommuteScreen,
    CommunityRules: CommunityRulesScreen,
    DeleteAccount: DeleteAccountScreen,
    Leaderboard: LeaderboardScreen,
    MyReports: MyReportsScreen,
    Privacy: PrivacyScreen,
  },
  sheets: { EditNickname: EditNicknameSheet },
  observers: { LevelUp: LevelUpObserver },
};
