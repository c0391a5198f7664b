// The words, icons and colour tones that stand for the API's enum values.

export const NO_FARE_TEXT = 'No fare yet – be the first';
export const NO_QUEUE_REPORT_TEXT = 'No recent report';
export const UNCOUNTED_FARE_TEXT = 'Not counted yet';

export const DELAYED_BADGE = { label: 'Delayed', tone: 'danger' };
export const UNCONFIRMED_BADGE = { label: 'Unconfirmed', tone: 'neutral' };

export const LEVEL_APPEARANCES = {
  passenger: { label: 'Passenger', icon: 'seat-passenger' },
  regular: { label: 'Regular', icon: 'ticket-confirmation' },
  navigator: { label: 'Navigator', icon: 'compass' },
  road_master: { label: 'Road Master', icon: 'road-variant' },
  legend: { label: 'Legend', icon: 'crown' },
};

export const VEHICLE_APPEARANCES = {
  trotro: { label: 'Trotro', icon: 'van-passenger' },
  bus: { label: 'Bus', icon: 'bus' },
};

export const STATION_APPEARANCES = {
  trotro: { label: 'Trotro station', icon: 'van-passenger', tone: 'primary' },
  rail: { label: 'Train station', icon: 'train', tone: 'success' },
  both: { label: 'Trotro and train station', icon: 'transit-transfer', tone: 'primary' },
};

export const INCIDENT_APPEARANCES = {
  traffic: { label: 'Traffic', icon: 'car-multiple', tone: 'warning' },
  accident: { label: 'Accident', icon: 'car-emergency', tone: 'danger' },
  road_work: { label: 'Road work', icon: 'hammer-wrench', tone: 'severe' },
  police_checkpoint: { label: 'Police checkpoint', icon: 'police-badge', tone: 'primary' },
};

export const QUEUE_LEVEL_TONES = {
  none: 'success',
  short: 'warning',
  long: 'severe',
  very_long: 'danger',
};
