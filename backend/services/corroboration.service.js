import { getCorroborationRange, isCorroborated } from '@trofare/common/fares.js';
import { Op } from 'sequelize';

function listOutliers({ models, transaction }, where) {
  return models.FareReport.findAll({
    attributes: ['id', 'userId', 'amountPesewas', 'isCounted'],
    where: { ...where, isOutlier: true },
    raw: true,
    transaction,
  });
}

async function reevaluateOutliers({ models, transaction }, routeId, outliers) {
  if (outliers.length === 0) return;

  const amountRanges = [...new Set(outliers.map(({ amountPesewas }) => amountPesewas))]
    .map(getCorroborationRange)
    .map(({ minPesewas, maxPesewas }) => ({ [Op.between]: [minPesewas, maxPesewas] }));
  const similarReports = await models.FareReport.findAll({
    attributes: ['userId', 'amountPesewas'],
    where: { routeId, status: 'visible', amountPesewas: { [Op.or]: amountRanges } },
    raw: true,
    transaction,
  });

  for (const outlier of outliers) {
    const isCounted = isCorroborated(outlier, similarReports);
    if (isCounted !== outlier.isCounted) {
      await models.FareReport.update({ isCounted }, { where: { id: outlier.id }, transaction });
    }
  }
}

/** Re-evaluates the uncounted outliers that `report` can corroborate, itself included. */
export async function corroborateWithReport(scope, report) {
  const { routeId, amountPesewas } = report;
  const uncountedOutliers = await listOutliers(scope, { routeId, isCounted: false });
  const similarOutliers = uncountedOutliers.filter((outlier) => {
    const { minPesewas, maxPesewas } = getCorroborationRange(outlier.amountPesewas);
    return amountPesewas >= minPesewas && amountPesewas <= maxPesewas;
  });
  await reevaluateOutliers(scope, routeId, similarOutliers);
  if (report.isOutlier) await report.reload({ transaction: scope.transaction });
}

export async function reevaluateRouteOutliers(scope, routeId) {
  await reevaluateOutliers(scope, routeId, await listOutliers(scope, { routeId }));
}
