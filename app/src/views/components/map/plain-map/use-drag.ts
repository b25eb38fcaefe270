import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Pixel } from '~/lib/map/projection';

const TAP_SLACK_PX = 6;

export interface Drag {
  dx: number;
  dy: number;
  /** How far two fingers have spread: 2 is twice as far apart. */
  scale: number;
}

const AT_REST: Drag = { dx: 0, dy: 0, scale: 1 };

function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

interface Callbacks {
  onTap: (at: Pixel) => void;
  onStart?: () => void;
  onEnd: (drag: Drag) => void;
}

/** Tells a tap from a drag or a pinch, and gives the drag while it lasts. */
export function useDrag({ onTap, onStart, onEnd }: Callbacks) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const touch = useRef({
    grip: { x: 0, y: 0, spread: 0 },
    total: AT_REST,
    moved: false,
  });

  const regrip = (event: GestureResponderEvent) => {
    touch.current.grip = gripOf(event);
  };
  const finish = () => {
    if (touch.current.moved) onEnd(touch.current.total);
    setDrag(null);
  };

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: event => {
      touch.current = { grip: gripOf(event), total: AT_REST, moved: false };
      // Keeps a scroll view on Android from taking the drag.
      return true;
    },
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove: event => {
      const { grip, total, moved } = touch.current;
      const now = gripOf(event);
      const next = {
        dx: total.dx + now.x - grip.x,
        dy: total.dy + now.y - grip.y,
        scale:
          total.scale *
          (grip.spread && now.spread ? now.spread / grip.spread : 1),
      };
      const moving =
        moved || now.spread > 0 || Math.hypot(next.dx, next.dy) > TAP_SLACK_PX;
      touch.current = { grip: now, total: next, moved: moving };
      if (moving && !moved) onStart?.();
      if (moving) setDrag(next);
    },
    onResponderRelease: ({ nativeEvent }) => {
      if (touch.current.moved) finish();
      else onTap([nativeEvent.locationX, nativeEvent.locationY]);
    },
    onResponderTerminate: finish,
  };
  return { drag, handlers };
}
