import { createKeepAwake } from '../../../services/device/createKeepAwake';

test('stays active until the last lock is released', () => {
  const setActive = jest.fn();
  const keepAwake = createKeepAwake(setActive);
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();

  expect(setActive.mock.calls).toEqual([[true]]);
});

test('releasing one lock twice does not release another', () => {
  const setActive = jest.fn();
  const keepAwake = createKeepAwake(setActive);
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();
  releaseFirst();

  expect(setActive).not.toHaveBeenCalledWith(false);
});
