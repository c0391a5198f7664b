import { DepartureFormScreen } from '../screens/admin/departures/DepartureFormScreen';
import { DepartureListScreen } from '../screens/admin/departures/DepartureListScreen';
import { FareChangeFormScreen } from '../screens/admin/fare-changes/FareChangeFormScreen';
import { FareChangeListScreen } from '../screens/admin/fare-changes/FareChangeListScreen';
import { AdminScreen } from '../screens/admin/hub/AdminScreen';
import { RailLineFormScreen } from '../screens/admin/rail-lines/RailLineFormScreen';
import { RailLineListScreen } from '../screens/admin/rail-lines/RailLineListScreen';
import { ReviewScreen } from '../screens/admin/review/ReviewScreen';
import { RouteFormScreen } from '../screens/admin/routes/RouteFormScreen';
import { RouteListScreen } from '../screens/admin/routes/RouteListScreen';
import { StationFormScreen } from '../screens/admin/stations/StationFormScreen';
import { StationListScreen } from '../screens/admin/stations/StationListScreen';
import { StationUsageScreen } from '../screens/admin/stations/StationUsageScreen';
import { SuspensionListScreen } from '../screens/admin/suspensions/SuspensionListScreen';

export const ADMIN_SCREENS = {
  Admin: AdminScreen,
  AdminDepartureForm: DepartureFormScreen,
  AdminDepartures: DepartureListScreen,
  AdminFareChangeForm: FareChangeFormScreen,
  AdminFareChanges: FareChangeListScreen,
  AdminRailLineForm: RailLineFormScreen,
  AdminRailLines: RailLineListScreen,
  AdminReview: ReviewScreen,
  AdminRouteForm: RouteFormScreen,
  AdminRoutes: RouteListScreen,
  AdminStationForm: StationFormScreen,
  AdminStationUsage: StationUsageScreen,
  AdminStations: StationListScreen,
  AdminSuspensions: SuspensionListScreen,
};
