import axios from 'axios';
import {useEffect, useState} from 'react';

import {STAND_IN_PATH_PREFIX, type StandInStatus} from '../../hub/standInApi';

const POLL_INTERVAL_MS = 500;

const INITIAL_STATUS: StandInStatus = {
  mode: '200',
  requests: [],
  firedFlows: [],
};

/** Returns null while the dev server does not answer. */
export function useHubStatus(): StandInStatus | null {
  const [status, setStatus] = useState<StandInStatus | null>(INITIAL_STATUS);

  useEffect(() => {
    function pollStatus(): void {
      axios.get<StandInStatus>(`${STAND_IN_PATH_PREFIX}/status`).then(
        response => setStatus(response.data),
        () => setStatus(null),
      );
    }

    pollStatus();
    const timerId = setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return status;
}
