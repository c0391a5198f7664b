import { useSelector } from 'react-redux';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { createAdminListQuery } from '../../../services/api/admin.api';
import { selectUserId } from '../../../store/session.slice';

/** Loads `reviewItems`, `suspensions` or `fareChanges`. */
export function useAdminList(listName) {
  const { http } = useServices();
  const query = useScreenQuery(createAdminListQuery(http, useSelector(selectUserId), listName));
  return { query, items: query.data ?? [] };
}
