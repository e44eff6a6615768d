import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Card} from '../../controls/Card';
import {Checkbox} from '../../controls/Checkbox';
import type {FaultName, FaultStore} from '../../faults';

/** The faults that can reach an extension. */
const FAULTS: {name: FaultName; label: string}[] = [
  {name: 'noMotionSensor', label: 'No motion sensor'},
  {name: 'writesFail', label: 'Storage writes fail'},
];

export function HostFaultsCard({faults}: {faults: FaultStore}): ReactElement {
  const activeFaults = useStore(faults);
  return (
    <Card title="Faults">
      <div>
        {FAULTS.map(({name, label}) => (
          <Checkbox
            key={name}
            label={label}
            testId={`rig-fault-${name}`}
            isChecked={activeFaults[name]}
            onChange={isActive => faults.setState({[name]: isActive})}
          />
        ))}
      </div>
    </Card>
  );
}
