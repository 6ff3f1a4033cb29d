import isEqual from 'lodash-es/isEqual.js';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns `getRequestId(input)`. Sending the same input again reuses the id, so the server makes no
 * duplicate. Changed input gets a new id, or the server would take it for a retry and ignore it.
 */
const useRequestId = () => {
  const requestRef = useRef(null);
  return input => {
    if (!isEqual(requestRef.current?.input, input)) {
      requestRef.current = { input, id: createUuid() };
    }
    return requestRef.current.id;
  };
};

export { useRequestId };
