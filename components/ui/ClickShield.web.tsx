import type { ClickShieldProps } from './ClickShield';

const NO_BOX = { display: 'contents' };

/** A browser ends a mouse swipe with a click on the element where it began, whatever its `pointer-events`. */
export function ClickShield({ isOn, children }: ClickShieldProps) {
  return (
    <div style={NO_BOX} onClickCapture={(click) => isOn && click.stopPropagation()}>
      {children}
    </div>
  );
}
