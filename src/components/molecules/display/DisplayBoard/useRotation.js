import { useEffect, useState } from "react";

/** Advances through `slides`, which may change at any time. `step` increases with every change of slide. */
export const useRotation = (slides) => {
  const [{ index, step }, setPosition] = useState({ index: 0, step: 0 });
  const activeIndex = index % slides.length;
  const { durationMs } = slides[activeIndex];

  useEffect(() => {
    const timer = setTimeout(() => setPosition({ index: activeIndex + 1, step: step + 1 }), durationMs);
    return () => clearTimeout(timer);
  }, [activeIndex, step, durationMs]);

  /** Shows the section's next slide if it is active, and its first otherwise. */
  const showSection = (section) => {
    const isNextInSection = slides[activeIndex + 1]?.section === section;
    const nextIndex = isNextInSection ? activeIndex + 1 : slides.findIndex((slide) => slide.section === section);
    setPosition({ index: nextIndex, step: step + 1 });
  };

  return { activeSlide: slides[activeIndex], step, showSection };
};
