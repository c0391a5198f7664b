export function serializeStation({ id, name, aliases, area, lat, lng, isMajor, kind }) {
  return { id, name, aliases, area, lat, lng, isMajor, kind };
}

export function serializeRailLine({
  id,
  name,
  stationIds,
  timetableSource,
  timetableDate,
  isConfirmed,
}) {
  return { id, name, stationIds, timetableSource, timetableDate, isConfirmed };
}

export function serializeDeparture({
  id,
  lineId,
  fromStationId,
  toStationId,
  departTime,
  days,
  delayedFlagAt,
}) {
  return { id, lineId, fromStationId, toStationId, departTime, days, delayedFlagAt };
}

export function serializeFareChange({ id, percent, effectiveDate }) {
  return { id, percent, effectiveDate };
}

export function serializeRouteSuggestion({
  id,
  originStationId,
  originName,
  destStationId,
  destName,
  note,
  createdAt,
}) {
  return { id, originStationId, originName, destStationId, destName, note, createdAt };
}
