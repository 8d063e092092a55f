/* The page's colours are the app's palette, which HomeScreen sets as variables. */

.desk {
  --onSky: #0d2340;
  --glass: #0d2340b8;
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: safe center;
  gap: 64px;
  padding: 20px;
  overflow: auto;
  color: var(--text);
  font:
    16px/1.5 Roboto_400Regular,
    sans-serif;
  background:
    linear-gradient(var(--grid) 1px, transparent 0) 0 0 / 16px 16px,
    linear-gradient(90deg, var(--grid) 1px, transparent 0) 0 0 / 16px 16px,
    var(--ground);
}

.desk[data-dark='true'] {
  --onSky: #ffffff;
  --glass: #050b1cb8;
  color-scheme: dark;
}

.introduction {
  flex: 0 0 400px;
  border: 1px solid var(--rule);
  border-radius: 4px;
  background: var(--panel);
}

.introduction-drawing {
  padding: 8px 16px 0;
}

.introduction header {
  padding: 20px 24px;
  border-top: 1px solid var(--rule);
}

.introduction h1 {
  margin: 6px 0 10px;
  font:
    28px/1.2 Roboto_500Medium,
    sans-serif;
}

.introduction p {
  margin: 0;
  color: var(--secondaryText);
}

.introduction-label,
.introduction li::before {
  font:
    12px/21px RobotoMono_500Medium,
    monospace;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.introduction ol {
  margin: 0;
  padding: 0;
}

.introduction li {
  display: flex;
  gap: 16px;
  padding: 12px 24px;
  border-top: 1px solid var(--rule);
  font-size: 14px;
  counter-increment: step;
}

.introduction li::before {
  content: counter(step, decimal-leading-zero);
  color: var(--ink);
}

.phone {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: none;
  flex-direction: column;
  min-width: 412px;
  height: min(100% - 20px, 860px);
  margin: 10px;
  overflow: hidden;
  border-radius: 36px;
  box-shadow:
    0 0 0 9px #050b16,
    0 0 0 10.5px var(--secondaryText);
}

.wallpaper {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
}

.phone-status {
  position: relative;
  display: flex;
  flex: 0 0 36px;
  align-items: center;
  gap: 3px;
  padding: 0 26px;
  color: var(--onSky);
  font:
    13px Roboto_500Medium,
    sans-serif;
}

.phone-status span {
  flex: 1;
}

/* The front camera. */
.phone-status::after {
  content: '';
  position: absolute;
  left: calc(50% - 7px);
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: #050b16;
}

.phone[data-covered='true'] .phone-status {
  color: var(--text);
  background: var(--ground);
}

.phone-activity {
  position: absolute;
  inset: 36px 0 0;
  display: flex;
  flex-direction: column;
}

.phone-widgets {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: flex-start;
  gap: 12px;
  min-height: 0;
  padding: 0 16px 8px;
  overflow: auto;
  scrollbar-width: none;
}

.phone-date {
  margin: 12px 8px 4px;
  color: var(--onSky);
  font:
    22px/28px Roboto_400Regular,
    sans-serif;
}

.phone-hint {
  align-self: center;
  max-width: 240px;
  margin: auto;
  padding: 14px 20px;
  border-radius: 16px;
  color: #ffffff;
  background: var(--glass);
  text-align: center;
}

.widget {
  position: relative;
  flex: none;
}

.widget-picture {
  overflow: hidden;
}

.widget-picture button::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: var(--ripple-radius);
}

.widget-picture button:hover::after {
  background: #8080800f;
}

.widget-picture button:active::after {
  background: #80808040;
}

.widget-tools {
  display: flex;
  width: fit-content;
  margin-top: 8px;
  padding-inline: 4px;
  border-radius: 22px;
  background: var(--glass);
}

.widget-tools > *,
.widget-handle,
.dock button {
  padding: 0;
  border: 0;
  color: #ffffff;
  background: none;
  cursor: pointer;
}

.widget-tools > * {
  min-width: 44px;
  height: 44px;
  border-radius: 22px;
}

.widget-tools > :hover,
.widget-tools > :active {
  background: #ffffff26;
}

.widget-tools select {
  width: 84px;
  appearance: none;
  font:
    12px RobotoMono_400Regular,
    monospace;
  text-align: center;
}

.widget-tools option {
  color: var(--text);
  background: var(--panel);
}

/* It lies mostly outside the corner, to leave the widget's own controls free. */
.widget-handle {
  position: absolute;
  right: -16px;
  bottom: 16px;
  width: 44px;
  height: 44px;
  cursor: nwse-resize;
  touch-action: none;
}

[dir='rtl'] .widget-handle {
  right: auto;
  left: -16px;
  transform: scaleX(-1);
  cursor: nesw-resize;
}

.widget-handle::before {
  content: '';
  position: absolute;
  inset: -20px 0 100% 28px;
}

.widget-handle::after {
  content: '';
  position: absolute;
  top: -15px;
  right: 9px;
  width: 26px;
  height: 26px;
  border: solid #ffffff;
  border-width: 0 4px 4px 0;
  border-bottom-right-radius: 22px;
  filter: drop-shadow(0 0 1px #0d2340);
  pointer-events: none;
}

.dock {
  display: flex;
  justify-content: center;
  align-items: start;
  gap: 4px;
  padding: 8px 8px 18px;
}

.dock button {
  display: grid;
  justify-items: center;
  gap: 6px;
  flex: 0 1 76px;
  min-width: 0;
  overflow-wrap: anywhere;
  font:
    12px Roboto_500Medium,
    sans-serif;
  text-shadow: 0 1px 3px #000000aa;
}

.dock-icon {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  color: var(--ink);
  background: var(--panel);
  text-shadow: none;
  transition: scale 0.1s;
}

.dock button:first-child .dock-icon {
  color: var(--onInk);
  background: var(--ink);
}

.dock button:hover .dock-icon {
  scale: 1.06;
}

.dock button:active .dock-icon {
  scale: 0.94;
}

/* The widgets stay faintly in sight, to show that nothing is drawn. */
.phone[data-screen-on='false'] > :not(.dock),
.dock button:disabled {
  filter: brightness(0.2);
  pointer-events: none;
}

@media (max-width: 940px) {
  .introduction {
    display: none;
  }
}

/* In a short window, the widget needs the room. */
@media (min-width: 521px) and (max-height: 811px) {
  .phone-date {
    display: none;
  }
}

/* On a phone, the page is the screen. */
@media (max-width: 520px) {
  .desk {
    padding: 0;
  }

  .phone {
    width: 100%;
    min-width: 0;
    height: 100%;
    margin: 0;
    border-radius: 0;
    box-shadow: none;
  }

  .phone-status {
    display: none;
  }

  .phone-activity {
    top: 0;
  }
}
