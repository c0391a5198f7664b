import { OutboxDeliveryToast } from '../../components/OutboxDeliveryToast';
import { FaresScreen } from '../../screens/fares/FaresScreen';
import { OutboxScreen } from '../../screens/outbox/OutboxScreen';
import { ReportFareSheet } from '../../screens/report-fare/ReportFareSheet';
import { RouteDetailScreen } from '../../screens/route-detail/RouteDetailScreen';
import { SignInScreen } from '../../screens/sign-in/SignInScreen';

export const FARES_FEATURE = {
  tabs: { Fares: FaresScreen },
  screens: { RouteDetail: RouteDetailScreen, SignIn: SignInScreen, Outbox: OutboxScreen },
  sheets: { ReportFare: ReportFareSheet },
  observers: { OutboxDeliveryToast },
};
