/* The lengths are size.touch, size.thumb, size.column and corner.sm of the theme's tokens. */
.lane {
  position: relative;
  flex: 1;
  height: 44px;
}

/* Out of the flow and contained, so that a step lays out only the slider. */
.slider {
  appearance: none;
  position: absolute;
  contain: strict;
  width: 100%;
  height: 44px;
  margin: 0;
  overflow: clip;
  border-radius: 10px;
  background: none;
  cursor: pointer;
  touch-action: pan-y pinch-zoom;
  -webkit-tap-highlight-color: transparent;
}

.muted {
  --accent: var(--outline);
}

/* The thumb's border is the track, filled to its left, so a step changes no style. */
.slider::-webkit-slider-thumb {
  appearance: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  border-image: linear-gradient(90deg, var(--accent) 50%, var(--track) 50%) 0 1 / 10px 431px / 0
    430px;
  background: var(--accent);
}

.slider::-moz-range-thumb {
  width: 24px;
  height: 24px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}

.slider::-moz-range-track {
  height: 4px;
  background: var(--track);
}

.slider::-moz-range-progress {
  height: 4px;
  background: var(--accent);
}

/* High-contrast modes drop our colours. */
@media (forced-colors: active) {
  .slider,
  .slider::-webkit-slider-thumb {
    appearance: auto;
    border-image: none;
  }
}
