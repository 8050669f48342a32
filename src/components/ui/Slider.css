/* The lengths are size.touch, size.thumb and corner.sm of the theme's tokens. */
.slider {
  appearance: none;
  flex: 1;
  width: 0;
  height: 44px;
  margin: 0;
  border-radius: 10px;
  background:
    linear-gradient(var(--accent), var(--accent)) left center no-repeat,
    linear-gradient(var(--track), var(--track)) left center no-repeat;
  cursor: pointer;
  touch-action: pan-y pinch-zoom;
  -webkit-tap-highlight-color: transparent;
}

.slider::-webkit-slider-thumb {
  appearance: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--accent);
}

.slider::-moz-range-thumb {
  width: 24px;
  height: 24px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}

/* High-contrast modes drop backgrounds, and with them our track. */
@media (forced-colors: active) {
  .slider,
  .slider::-webkit-slider-thumb {
    appearance: auto;
  }
}
