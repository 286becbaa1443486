import { EventEmitter } from 'node:events';
import { phone, setNativeTimeout, subscribeToPhone } from './phone';

/** Expo's base class for native objects: events are asynchronous, and use after release throws. */
export class SharedObject {
  private readonly events = new EventEmitter();

  constructor() {
    phone.unreleasedObjects.add(this);
  }

  addListener(eventName: string, listener: (event: object) => void) {
    this.assertNotReleased();
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  release() {
    phone.unreleasedObjects.delete(this);
  }

  protected get isReleased() {
    return !phone.unreleasedObjects.has(this);
  }

  protected assertNotReleased() {
    if (this.isReleased) throw new Error('The shared object was used after its release.');
  }

  protected emitEvent(eventName: string, event: object) {
    setNativeTimeout(() => this.events.emit(eventName, event));
  }

  protected observePhone(eventName: string, listener: () => void) {
    subscribeToPhone(eventName, () => {
      if (!this.isReleased) listener();
    });
  }
}
