import { useEffect } from 'react';

/**
 * Publishes the area above the keyboard as CSS variables. iOS Safari does not
 * resize the page for its keyboard: it covers the page and pans it.
 */
export function useVisualViewport(): void {
  useEffect(() => {
    visualViewport?.addEventListener('resize', setViewportVariables);
    visualViewport?.addEventListener('scroll', setViewportVariables);
    return () => {
      visualViewport?.removeEventListener('resize', setViewportVariables);
      visualViewport?.removeEventListener('scroll', setViewportVariables);
      removeViewportVariables();
    };
  }, []);
}

function setViewportVariables(): void {
  // Pinch zoom also shrinks the visual viewport, and must not change the layout.
  if (visualViewport?.scale !== 1) return removeViewportVariables();
  const { style } = document.documentElement;
  style.setProperty('--viewport-top', `${visualViewport.offsetTop}px`);
  style.setProperty('--viewport-height', `${visualViewport.height}px`);
}

function removeViewportVariables(): void {
  const { style } = document.documentElement;
  style.removeProperty('--viewport-top');
  style.removeProperty('--viewport-height');
}
