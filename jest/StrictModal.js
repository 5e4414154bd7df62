import { createElement, useLayoutEffect } from 'react';

let isTaken = false;

/**
 * React Native's Modal, which complains of what fails on iOS: being presented
 * while another is up, or in the commit that dismisses the other.
 */
export default function StrictModal(props) {
  useLayoutEffect(function present() {
    if (isTaken) {
      console.error('A Modal replaces another. Keep one Dialog mounted.');
    }
    isTaken = true;
    return function dismiss() {
      Promise.resolve().then(() => (isTaken = false));
    };
  }, []);
  return createElement('Modal', props);
}
