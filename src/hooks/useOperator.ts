import { useEffect, useState } from 'react';

import { reportFailure } from '../services/apiError';
import { fetchOperator } from '../services/operator.service';
import type { Operator } from '../types/api';
import { useDevice } from './useDevice';
import { useIsOnline } from './useIsOnline';
import { useStores } from './useStores';

export function useOperator(): Operator | null {
  const { http } = useStores();
  const { logError } = useDevice();
  const isOnline = useIsOnline();
  const [operator, setOperator] = useState<Operator | null>(null);

  useEffect(() => {
    if (isOnline) {
      fetchOperator(http).then(setOperator, (error) =>
        reportFailure(logError, 'Fetching the operator', error),
      );
    }
  }, [logError, http, isOnline]);

  return operator;
}
