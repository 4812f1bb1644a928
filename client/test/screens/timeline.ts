import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { AXIS_WIDTH, TRAILING_INSET } from '@/app/schedule/timeline/metrics';
import { openShop } from '../render-app';

export const HOUR_HEIGHT = 80;
/** The fake server's day starts at 8:00 AM, and the axis includes the current hour. */
const FIRST_HOUR = 8;

export const VIEWPORT_WIDTH =
  Dimensions.get('window').width - AXIS_WIDTH - TRAILING_INSET;

export async function openTimeline(shop) {
  const app = await openShop(shop);
  await screen.findByTestId('timeline');
  return app;
}

/** Returns a point just below `hour` on today's timeline, if no short booking stretches it. */
function getY(hour) {
  return (hour - FIRST_HOUR) * HOUR_HEIGHT + 5;
}

export async function tapFreeTime({ staffId, date = '2027-06-07', hour }) {
  const tap = getByGestureTestId(`free-time-${staffId}-${date}`);
  await act(async () =>
    fireGestureHandler(tap, [{ state: State.ACTIVE, y: getY(hour) }]),
  );
}

/** Plays one swipe per translation, with no render between them. */
export async function swipeTimeline(...translations) {
  await act(async () => {
    for (const translationX of translations) {
      fireGestureHandler(getByGestureTestId('timeline-swipe'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]);
    }
  });
}

/** Sends one event of the drag, since `fireGestureHandler` always plays a gesture to its end. */
async function emitDragEvent(eventName, event) {
  const { handlerTag } = getByGestureTestId('timeline-drag');
  await act(async () => {
    DeviceEventEmitter.emit(eventName, { handlerTag, ...event });
  });
}

/** Puts a finger down at `hour` in the first column, and tells whether the drag still waits for a long press. */
export function isDragPossibleAt(hour) {
  const manager = { fail: jest.fn() };
  const { onTouchesDown } = getByGestureTestId('timeline-drag').handlers;
  onTouchesDown({ allTouches: [{ x: 20, y: getY(hour) }] }, manager);
  return manager.fail.mock.calls.length === 0;
}

/** Long-presses at `hour`, by default in the first column. */
export async function liftBlock(hour, x = 20) {
  await emitDragEvent('onGestureHandlerStateChange', {
    oldState: State.BEGAN,
    state: State.ACTIVE,
    x,
    y: getY(hour),
  });
}

/** Moves the finger to this distance from where it lifted the block. */
export async function moveBlock({ x = 0, y = 0 }) {
  await emitDragEvent('onGestureHandlerEvent', {
    state: State.ACTIVE,
    translationX: x,
    translationY: y,
  });
}

export async function releaseBlock(state = State.END) {
  await emitDragEvent('onGestureHandlerStateChange', {
    oldState: State.ACTIVE,
    state,
  });
}

export async function dragBlock(hour, translation) {
  await liftBlock(hour);
  await moveBlock(translation);
  await releaseBlock();
}

export function queryDraggedBlock() {
  return screen.queryByTestId('dragged-block', { includeHiddenElements: true });
}
