import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { browserServices } from './browserServices';
import { devControls } from './devControls';
import { DevPanel } from './DevPanel';
import './polyfills';
import './styles.css';

// A browser has no system text size, so `?textScale=2` simulates it.
const textScale = Number(new URLSearchParams(window.location.search).get('textScale')) || 1;

window.pegbox = devControls;

function DevRoot() {
  return (
    <div className="dev-layout">
      <main className="dev-phone">
        <App services={browserServices} textScale={textScale} />
      </main>
      <DevPanel />
    </div>
  );
}

registerRootComponent(DevRoot);
