import { planFareChange } from './network-fare-plan.js';

// The fixed id tells the demo's fare change from those that an admin entered.
const FARE_CHANGE_ID = '7d0f6c1e-52b4-4a39-9c67-3e8a1b5d2f40';

export async function replaceFareChange({ context, now }) {
  const { FareChange } = context.models;
  await FareChange.destroy({ where: { id: FARE_CHANGE_ID } });
  await FareChange.bulkCreate([{ id: FARE_CHANGE_ID, ...planFareChange(now) }], {
    ignoreDuplicates: true,
  });
}
