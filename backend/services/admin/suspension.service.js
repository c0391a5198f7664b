import { AUTHOR_INCLUDE } from '../../models/shared-definitions.js';
import { ApiError } from '../../utils/errors.js';
import { getItemModel } from '../item.service.js';
import { getRow } from '../row.service.js';

export async function suspendItemAuthor(context, { kind, id }) {
  const { author } = await getRow(getItemModel(context, kind), id, { include: 'author' });
  if (author.role === 'admin') {
    throw new ApiError(409, 'author_is_admin', `the author of ${kind} ${id} is an admin`);
  }
  await context.models.Suspension.bulkCreate(
    [{ authSubject: author.authSubject, createdAt: context.clock.now() }],
    { ignoreDuplicates: true },
  );
}

/** A suspension's `author` is null while its account is deleted. */
export function listSuspensions({ models }) {
  return models.Suspension.findAll({ include: AUTHOR_INCLUDE, order: [['createdAt', 'DESC']] });
}

export async function deleteSuspension({ models }, id) {
  const suspension = await getRow(models.Suspension, id);
  await suspension.destroy();
}
