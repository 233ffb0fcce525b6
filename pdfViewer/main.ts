import { getPedalDirection } from '../services/device/getPedalDirection';
import { scroller } from './elements';
import { sendEvent, subscribeToCommands } from './messages';
import { openDocument } from './pages';
import { scrollPage, setAutoScrollSpeed } from './scrolling';
import { enableZoom, resetZoom } from './zoom';

subscribeToCommands(command => {
  switch (command.type) {
    case 'open':
      resetZoom();
      return openDocument(command.base64);
    case 'setAutoScrollSpeed':
      return setAutoScrollSpeed(command.speed);
    case 'scrollPage':
      return scrollPage(command.direction);
  }
});

scroller.addEventListener('pointerdown', () =>
  sendEvent({ type: 'touchStart' }),
);
scroller.addEventListener('click', () => sendEvent({ type: 'tap' }));

window.addEventListener('keydown', event => {
  const direction = getPedalDirection(event.key);
  if (direction) {
    event.preventDefault();
    if (!event.repeat) {
      sendEvent({ type: 'pedalPress', direction });
    }
  }
});

enableZoom();
sendEvent({ type: 'ready' });
