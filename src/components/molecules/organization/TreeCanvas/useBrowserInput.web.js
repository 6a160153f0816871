import { useEffect } from "react";

const ZOOM_PER_PIXEL = 0.004;

/** Pans with the wheel, zooms with Ctrl and the wheel (a trackpad pinch), and keeps the focused card in view. */
export const useBrowserInput = (frameRef, viewport) =>
  useEffect(() => {
    const frame = frameRef.current;
    const handleWheel = (event) => {
      event.preventDefault();
      if (!event.ctrlKey && !event.metaKey) return viewport.panBy(-event.deltaX, -event.deltaY);
      const { left, top } = frame.getBoundingClientRect();
      const focus = { x: event.clientX - left, y: event.clientY - top };
      return viewport.zoomBy(Math.exp(-event.deltaY * ZOOM_PER_PIXEL), focus);
    };
    // The browser scrolls the frame to a focused card, which would offset hit tests, so the chart is panned instead.
    const revealFocusedCard = ({ target }) => {
      frame.scrollTo(0, 0);
      if (!target.matches(":focus-visible")) return;
      const [card, bounds] = [target, frame].map((element) => element.getBoundingClientRect());
      viewport.panBy(
        Math.max(bounds.left - card.left, 0) + Math.min(bounds.right - card.right, 0),
        Math.max(bounds.top - card.top, 0) + Math.min(bounds.bottom - card.bottom, 0),
      );
    };
    const controller = new AbortController();
    const { signal } = controller;
    frame.style.touchAction = "none";
    // A compositor layer of its own lets the chart pan without being repainted.
    frame.firstElementChild.style.willChange = "transform";
    frame.addEventListener("wheel", handleWheel, { passive: false, signal });
    frame.addEventListener("focusin", revealFocusedCard, { signal });
    frame.addEventListener("scroll", () => frame.scrollTo(0, 0), { signal });
    return () => controller.abort();
  }, [frameRef, viewport]);
