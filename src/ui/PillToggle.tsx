import React from 'react';
import {Button} from './Button';
import type {ButtonProps} from './Button';

interface PillToggleProps
  extends Omit<ButtonProps, 'onPress' | 'role' | 'variant'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch drawn as a pill that is filled while it is on. */
export function PillToggle({
  isOn,
  onChange,
  ...buttonProps
}: PillToggleProps): React.JSX.Element {
  return (
    <Button
      {...buttonProps}
      role="switch"
      isOn={isOn}
      variant={isOn ? 'primary' : 'secondary'}
      onPress={() => onChange(!isOn)}
    />
  );
}
