import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectToken } from '../store/session.slice';
import { useServices } from './useServices';

/** Returns the image source of a post's photo. `size` is `thumbnail` or `full`. */
export function usePhotoSource({ photoKey, status }, size) {
  const { apiUrl } = useServices();
  const token = useSelector(selectToken);

  return useMemo(() => {
    const uri = `${apiUrl}/media/${photoKey}?size=${size}`;
    // The server gives a hidden post's photo only to its author and to admins.
    return status === 'hidden' ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
  }, [apiUrl, photoKey, size, status, token]);
}
