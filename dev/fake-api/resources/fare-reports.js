import { calculateCurrentFare, isOutlier } from '@trofare/common/fares.js';
import { MAX_FARE_REPORTS_PER_ROUTE_PER_DAY } from '@trofare/common/limits.js';
import { toPesewas } from '@trofare/common/money.js';
import { calculateAgeMs, DAY_MS } from '@trofare/common/time.js';
import { emitFareEvent } from '../events.js';
import { requireSession, requireUnsuspended } from '../guards.js';
import {
  buildReportFields,
  createDeleteHandler,
  createEditHandler,
  createFlagHandler,
  createSubmitHandler,
  forfeitPoints,
  insertReport,
} from '../items.js';
import { listEligibleReports } from '../queries.js';
import { ApiError } from '../replies.js';
import { serializeFareReport } from '../serializers.js';
import { getRow, listRows } from '../state.js';

/** Compares `amount` with the fare that the route's reports other than `id` give. */
function classifyAmount(state, { id, routeId }, amount) {
  const otherReports = listEligibleReports(state, routeId).filter((report) => report.id !== id);
  const farePesewas = calculateCurrentFare(otherReports, Date.now())?.farePesewas ?? null;
  const amountPesewas = toPesewas(amount);
  return { amountPesewas, isOutlier: isOutlier(amountPesewas, farePesewas) };
}

export function createFareReport(context, user, input) {
  const { state } = context;
  const { id: routeId } = getRow(state.routes, input.routeId, 'route');
  const recentReports = listRows(state.fareReports, { routeId, userId: user.id }).filter(
    ({ createdAt }) => calculateAgeMs(createdAt, Date.now()) < DAY_MS,
  );
  if (recentReports.length >= MAX_FARE_REPORTS_PER_ROUTE_PER_DAY) {
    throw new ApiError(409, 'report_limit');
  }

  const fields = {
    ...buildReportFields(user, input),
    ...classifyAmount(state, input, input.amount),
    routeId,
    vehicle: input.vehicle,
    note: input.note || null,
  };
  const report = insertReport(state, { kind: 'fare', targetId: routeId }, fields);
  emitFareEvent(context, 'fare:new', report, { fareReport: serializeFareReport(state, report) });
  return report;
}

function applyChanges(state, report, { amount, ...otherChanges }) {
  Object.assign(report, otherChanges);
  if (amount === undefined || toPesewas(amount) === report.amountPesewas) return;

  Object.assign(report, classifyAmount(state, report, amount));
  if (report.isOutlier) forfeitPoints(state, report);
}

export const FARE_REPORT_ENDPOINTS = {
  'POST /fare-reports': [requireUnsuspended, createSubmitHandler('fare', createFareReport)],
  'PATCH /fare-reports/{id}': [requireUnsuspended, createEditHandler('fare', applyChanges)],
  'DELETE /fare-reports/{id}': [requireSession, createDeleteHandler('fare')],
  'POST /fare-reports/{id}/flag': [requireUnsuspended, createFlagHandler('fare')],
};
