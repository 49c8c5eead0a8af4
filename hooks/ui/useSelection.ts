import { useCallback, useState } from 'react';

interface Selection {
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  replaceIds: (ids: string[]) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      return ids;
    });
  }, []);
  return { selectedIds, toggleId, replaceIds: (ids) => setSelectedIds(new Set(ids)) };
}
