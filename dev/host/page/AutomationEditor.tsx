import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../controls/Button';
import {ChoiceGroup} from '../../controls/ChoiceGroup';
import {Note} from '../../controls/Note';
import {HOST_PARAMETERS, HOST_PARAMETERS_BY_KEY, type AutomationMode} from '../lanes';
import type {Track} from '../track';
import {LaneGraph} from './LaneGraph';

const DEFAULT_KEY = 'tremolo.rateHz';

const MODE_HINTS: Record<AutomationMode, string> = {
  off: 'The lanes are ignored.',
  read: 'Draw in the lane, then press Play.',
  touch: 'Press Play to record the panel and tilt.',
};

/** Shows one lane: the chosen one, or else the first that has points. */
export function AutomationEditor({track}: {track: Track}): ReactElement {
  const lanes = useStore(track.state, state => state.lanes);
  const mode = useStore(track.state, state => state.automationMode);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const usedKeys = Object.keys(lanes).filter(key => lanes[key]?.length);
  const shownKey = chosenKey ?? usedKeys[0] ?? DEFAULT_KEY;

  return (
    <div className="host-automation rig-surface">
      <div className="rig-row">
        <select
          className="rig-select"
          aria-label="Automated parameter"
          data-testid="lane-parameter"
          value={shownKey}
          onChange={({target}) => setChosenKey(target.value)}>
          {HOST_PARAMETERS.map(({key}) => (
            <option key={key} value={key}>
              {usedKeys.includes(key) ? `${key} ●` : key}
            </option>
          ))}
        </select>
        <ChoiceGroup
          label="Automation mode"
          testId="lane-mode"
          options={{off: 'Off', read: 'Read', touch: 'Touch'}}
          value={mode}
          onSelect={automationMode => track.updateSettings({automationMode})}
        />
        <Button
          label="Clear lane"
          testId="lane-clear"
          onClick={() => track.updateSettings({lanes: {[shownKey]: []}})}
        />
        <Note>{MODE_HINTS[mode]}</Note>
      </div>
      <LaneGraph track={track} parameter={HOST_PARAMETERS_BY_KEY[shownKey]} />
    </div>
  );
}
