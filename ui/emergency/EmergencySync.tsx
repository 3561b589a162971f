import { useEffect, useMemo } from 'react';

import {
  getDirectoryKey,
  getUniqueCities,
  removeOtherDirectories,
  type CityName,
} from '../../core/emergency/directory';
import { useAreaList } from '../../state/area';
import { useContactSync } from '../../state/emergency/contacts';
import { useDirectoryDownload } from '../../state/emergency/directory';
import { useServices } from '../../state/services';
import { useWriteReporter } from '../../state/storedValue';

function DirectoryDownload(city: CityName) {
  useDirectoryDownload(city);
  return null;
}

/** Draws nothing. Keeps the contacts and every saved area's directory ready for offline use. */
export function EmergencySync() {
  const { storage } = useServices();
  const reportWrite = useWriteReporter();
  const { areas } = useAreaList();
  const cities = useMemo(() => getUniqueCities(areas), [areas]);

  useContactSync();
  useEffect(
    () => reportWrite(removeOtherDirectories(storage, cities)),
    [cities, reportWrite, storage],
  );

  return cities.map((city) => <DirectoryDownload key={getDirectoryKey(city)} {...city} />);
}
