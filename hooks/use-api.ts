import type { DomainError } from '@traklin/domain/core/domain-error';
import type { EndpointInput, EndpointName, EndpointOutput } from '@traklin/domain/endpoints';
import { useEffect, useState } from 'react';

import type { CallEndpoint } from '@/store/endpoint-calls';

import { useAppClient } from './use-app-client';

interface QueryResult<Data> {
  queryKey: string;
  attemptIndex: number;
  data?: Data;
  error?: DomainError;
}

/** Returns `callEndpoint`, which calls the server with no outbox and no pull. */
export function useApi(): CallEndpoint {
  return useAppClient().callEndpoint;
}

/**
 * Fetches data that is not synced. A null `input` disables the query. `data` stays during a refetch
 * of the same input, and a failed query is repeated when the socket reconnects.
 */
export function useEndpointQuery<Name extends EndpointName>(
  endpointName: Name,
  input: EndpointInput<Name> | null,
) {
  const { callEndpoint, socket } = useAppClient();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [lastResult, setLastResult] = useState<QueryResult<EndpointOutput<Name>>>();
  const inputJson = input === null ? null : JSON.stringify(input);
  const queryKey = `${endpointName}/${inputJson}`;

  useEffect(() => {
    if (inputJson === null) return;
    let isCurrent = true;
    callEndpoint(endpointName, JSON.parse(inputJson)).then(
      (data) => isCurrent && setLastResult({ queryKey, attemptIndex, data }),
      (error: DomainError) => isCurrent && setLastResult({ queryKey, attemptIndex, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [callEndpoint, endpointName, inputJson, queryKey, attemptIndex]);

  const result = lastResult?.queryKey === queryKey ? lastResult : undefined;
  const isLoading = inputJson !== null && result?.attemptIndex !== attemptIndex;
  const error = isLoading ? undefined : result?.error;

  useEffect(() => {
    if (!error) return;
    const handleConnect = () => setAttemptIndex((index) => index + 1);
    socket.on('connect', handleConnect);
    return () => void socket.off('connect', handleConnect);
  }, [socket, error]);

  const refetch = () => setAttemptIndex((index) => index + 1);
  return { data: result?.data, error, isLoading, refetch };
}
