import {useCallback, useEffect, useState} from 'react';
import {createRecordId} from '../../services/recordId';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

/** Saves a finished run on mount. The id is fixed, so `retry` cannot save it twice. */
export function useSaveBreathingSession(minutes: number): {hasFailed: boolean; retry: () => void} {
  const {clock} = useServices();
  const writeRecords = useWriteRecords();
  const [id] = useState(createRecordId);
  const [completedAt] = useState(() => clock.getNow().toISOString());
  const [hasFailed, setHasFailed] = useState(false);

  const saveSession = useCallback(async () => {
    const data = {minutes, completedAt};
    setHasFailed(!(await writeRecords(() => [{type: 'breathingSessions', id, data}])));
  }, [writeRecords, id, minutes, completedAt]);
  useEffect(() => void saveSession(), [saveSession]);

  return {hasFailed, retry: saveSession};
}
