import { useDevice } from '../context/device';
import { loadFile, type LoadedFile } from '../services/csv/intake';
import { explained } from '../services/device/failure';
import { useAction, type Action } from './useAction';

/** Opens the system's picker and loads the chosen file. A cancelled pick does nothing. */
export function useFilePicker(onFile: (file: LoadedFile) => void): Pick<Action, 'failure'> & { pick(): void } {
  const { picker } = useDevice();
  const { run, failure } = useAction(0);
  const pick = (): void =>
    run(async () => {
      const file = await explained(picker.pick(), 'Could not open the file picker. Try again.');
      if (file) onFile(await loadFile(file));
    });
  return { pick, failure };
}
