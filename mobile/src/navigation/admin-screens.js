export const ADMIN_SCREENS = {
  Admin: () => require('../screens/admin/hub/AdminScreen').AdminScreen,
  AdminDepartureForm: () =>
    require('../screens/admin/departures/DepartureFormScreen').DepartureFormScreen,
  AdminDepartures: () =>
    require('../screens/admin/departures/DepartureListScreen').DepartureListScreen,
  AdminFareChangeForm: () =>
    require('../screens/admin/fare-changes/FareChangeFormScreen').FareChangeFormScreen,
  AdminFareChanges: () =>
    require('../screens/admin/fare-changes/FareChangeListScreen').FareChangeListScreen,
  AdminRailLineForm: () =>
    require('../screens/admin/rail-lines/RailLineFormScreen').RailLineFormScreen,
  AdminRailLines: () =>
    require('../screens/admin/rail-lines/RailLineListScreen').RailLineListScreen,
  AdminReview: () => require('../screens/admin/review/ReviewScreen').ReviewScreen,
  AdminRouteForm: () => require('../screens/admin/routes/RouteFormScreen').RouteFormScreen,
  AdminRoutes: () => require('../screens/admin/routes/RouteListScreen').RouteListScreen,
  AdminStationForm: () => require('../screens/admin/stations/StationFormScreen').StationFormScreen,
  AdminStationUsage: () =>
    require('../screens/admin/stations/StationUsageScreen').StationUsageScreen,
  AdminStations: () => require('../screens/admin/stations/StationListScreen').StationListScreen,
  AdminSuspensions: () =>
    require('../screens/admin/suspensions/SuspensionListScreen').SuspensionListScreen,
};
