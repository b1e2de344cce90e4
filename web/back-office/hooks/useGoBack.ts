import { useLocation, useNavigate } from 'react-router';

/** Returns a function that goes to the previous page, or to `parentPath` if this page was opened directly. */
export function useGoBack(parentPath: string): () => void {
  const navigate = useNavigate();
  const hasHistory = useLocation().key !== 'default' && history.length > 1;
  return () => void (hasHistory ? navigate(-1) : navigate(parentPath));
}
