import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_ROUTES,
  STARTER_STATIONS,
} from '@trofare/common/network/index.js';

/** Inserts the starter rows whose ids are missing. Edited and soft-deleted rows stay as they are. */
export async function seedStarterNetwork({ sequelize, models }) {
  await sequelize.transaction(async (transaction) => {
    const options = { transaction, ignoreDuplicates: true };
    await models.Station.bulkCreate(STARTER_STATIONS, options);
    await models.Route.bulkCreate(STARTER_ROUTES, options);
    await models.RailLine.bulkCreate(STARTER_RAIL_LINES, options);
    await models.Departure.bulkCreate(STARTER_DEPARTURES, options);
  });
}
