import { useEffect, useState } from 'react';

import { fetchOperator } from '../services/operator.service';
import type { Operator } from '../types/api';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export function useOperator(): Operator | null {
  const { device, http } = useRuntime();
  const isOnline = useIsOnline();
  const [operator, setOperator] = useState<Operator | null>(null);

  useEffect(() => {
    if (isOnline) {
      fetchOperator(http).then(setOperator, (error) =>
        device.logError('Fetching the operator failed', error),
      );
    }
  }, [device, http, isOnline]);

  return operator;
}
