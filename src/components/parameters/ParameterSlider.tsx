import type {ReactElement} from 'react';
import {Slider} from '@/components/ui/Slider';
import {useParameterText} from '@/i18n/useParameterText';
import {constrainValue, getValuePosition, interpolateValue} from '@/services/audio/parameterScale';
import type {ParamDefinition} from '@/types/effects';

const CONTINUOUS_STEP = 0.001;

interface ParameterSliderProps {
  param: ParamDefinition;
  label: string;
  /** In the parameter's unit. */
  value: number;
  onChange(value: number): void;
  onTouchChange?(isTouched: boolean): void;
  fillColor?: string;
  testID: string;
}

/** A slider over the parameter's whole range, on its own scale. */
export function ParameterSlider({
  param,
  value,
  onChange,
  ...props
}: ParameterSliderProps): ReactElement {
  const {formatValueWithUnit} = useParameterText();
  return (
    <Slider
      value={getValuePosition(param, value)}
      valueText={formatValueWithUnit(param, value)}
      min={0}
      max={1}
      step={param.choices ? 1 / (param.choices.length - 1) : CONTINUOUS_STEP}
      onChange={position => onChange(constrainValue(param, interpolateValue(param, position)))}
      {...props}
    />
  );
}
