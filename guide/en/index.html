<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Teyura usage guide</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../guide.css" />
  </head>
  <body>
    <header>
      <h1>Teyura usage guide</h1>
      <p>Play five effects with your hand, or by tilting your iPhone or iPad.</p>
    </header>
    <nav aria-label="Contents">
      <a href="#connect">Plug in</a>
      <a href="#placement">Place the phone</a>
      <a href="#gestures">Gestures</a>
      <a href="#calibration">Calibration</a>
      <a href="#midi">Foot switches</a>
      <a href="#instruments">Instruments</a>
      <a href="#presets">Presets</a>
      <a href="#host">In a host app</a>
      <a href="#troubleshooting">Troubleshooting</a>
    </nav>
    <main>
      <h2 id="connect">Plug in</h2>
      <ol>
        <li>
          Turn your amp or headphones down. Connect the guitar to an audio interface, the interface
          to the phone, and your amp or wired headphones to the interface.
        </li>
        <li>Open Teyura and allow the microphone. An interface needs that permission too.</li>
        <li>
          Teyura starts on the interface’s first input. To use another, select it in
          <samp>Sources</samp>.
        </li>
        <li>
          Play, and watch the <samp>IN</samp> meter on <samp>Perform</samp>. If it turns red, lower
          the gain on the interface. <samp>Input gain</samp> in <samp>Sources</samp> trims the level
          after that.
        </li>
        <li>
          Tap an effect on <samp>Perform</samp>, and turn the volume up.
          <samp>Bypass</samp> switches between the effect and your dry sound.
        </li>
      </ol>
      <p>
        Bluetooth headphones lag too much for playing, so Teyura doesn’t use them while the
        microphone is allowed.
      </p>

      <h2 id="placement">Place the phone</h2>
      <ul>
        <li>
          To play by hand, put it on a stand about an arm’s length away, with light on your hand
          rather than behind it. Your whole hand and wrist must fit in the picture.
          <samp>Settings</samp> lets you choose the <samp>Front</samp> or <samp>Back</samp> camera.
        </li>
        <li>
          To play by tilt, hold it or strap it firmly to the guitar. Flat, upright and sideways all
          work. The screen doesn’t rotate while <samp>Motion</samp> is on.
        </li>
      </ul>

      <h2 id="gestures">Gestures</h2>
      <svg
        viewBox="0 0 340 120"
        role="img"
        aria-label="A hand moving up and down, and a fist opening">
        <path
          id="open-hand"
          d="M56 66V34a5 5 0 0 1 10 0v22V28a5 5 0 0 1 10 0v28V32a5 5 0 0 1 10 0v26V42a5 5 0 0 1 10 0v34q0 22-22 22q-14 0-21-11L40 67q-2-8 7-7Z" />
        <path d="M118 26v68m-7-61 7-7 7 7m-14 54 7 7 7-7" />
        <path
          d="M176 66V54a5 5 0 0 1 10 0v8V52a5 5 0 0 1 10 0v10v-9a5 5 0 0 1 10 0v11v-7a5 5 0 0 1 10 0v19q0 22-22 22t-23-22q0-10 9-10h14a5 5 0 0 1 0 10h-9" />
        <path d="M226 84h30m-24-6-6 6 6 6m18-12 6 6-6 6" />
        <use href="#open-hand" x="220" />
      </svg>
      <ol>
        <li>
          On <samp>Perform</samp>, choose <samp>Camera</samp> and allow the camera. Nothing is
          recorded.
        </li>
        <li>Show your palm. A skeleton appears over it.</li>
        <li>
          Raise and lower your wrist between the two dashed lines. <samp>Hand height</samp> moves
          the Y value.
        </li>
        <li>Make a fist, then open it. <samp>Hand openness</samp> moves the X value.</li>
      </ol>
      <p>
        With <samp>Motion</samp>, tilt the top edge away from you to raise Y, and the right edge
        down to raise X. Each reaches its end 45° from center.
      </p>
      <p>
        Take your hand away and the values stay where they were. <samp>Hold</samp> freezes them in
        either mode. Tap a value to choose which gesture moves each parameter, and to set its
        <samp>Min</samp>, <samp>Max</samp> and <samp>Invert</samp>.
      </p>

      <h2 id="calibration">Calibration</h2>
      <h3>Your hand</h3>
      <ol>
        <li>In <samp>Settings</samp>, tap <samp>Hand range</samp>.</li>
        <li>Hold a fist in view and tap <samp>Set fist</samp>.</li>
        <li>
          Open your hand comfortably and tap <samp>Set open hand</samp>. The bar should now go from
          empty to full. <samp>Reset</samp> brings back the standard range.
        </li>
      </ol>
      <h3>Tilt</h3>
      <p>
        Take your playing position and tap <samp>Center</samp> on <samp>Perform</samp> while
        <samp>Motion</samp> is on, or <samp>Set current angle as center</samp> in
        <samp>Settings</samp>. Do it again whenever you mount the phone differently. If values drift
        while you stand still, widen the <samp>Dead zone</samp>.
      </p>
      <p>
        Tap <samp>Center</samp> before a set. Until you do, <samp>Motion</samp> takes a new center
        each time it starts.
      </p>

      <h2 id="midi">Foot switches and knobs</h2>
      <ol>
        <li>
          Connect the controller by USB, or tap <samp>Pair Bluetooth MIDI</samp> in
          <samp>MIDI</samp>. The <samp>Activity</samp> light flashes when it sends.
        </li>
        <li>
          Under <samp>Foot switches</samp>, tap <samp>Learn</samp> beside an action such as
          <samp>Next effect</samp>.
        </li>
        <li>
          Press the switch within 10 seconds. It must send a control change (CC), not a program
          change or a note. The action works from the next press.
        </li>
        <li>If only every second press works, turn on <samp>Latching switch</samp>.</li>
      </ol>
      <p>
        For a knob or an expression pedal, tap a value on <samp>Perform</samp>, tap
        <samp>Learn</samp> under the parameter, and move the control. Gestures leave that parameter
        alone for 2 seconds after each move.
      </p>

      <h2 id="instruments">Instruments</h2>
      <ol>
        <li>Install an AUv3 instrument app and open it once.</li>
        <li>
          In <samp>Sources</samp>, tap <samp>Choose instrument</samp> and pick it. It becomes the
          input.
        </li>
        <li>
          Play your MIDI keyboard. To listen to one channel only, set
          <samp>Instrument channel</samp> in <samp>MIDI</samp>.
        </li>
        <li>
          To change its sound, tap <samp>Show instrument UI</samp> in <samp>Sources</samp>. Teyura
          keeps that sound until you remove the instrument or load another.
        </li>
      </ol>
      <p>
        The instrument sounds only while <samp>Hosted instrument</samp> is the selected input.
        Program changes, and controls that you have learned, don’t reach it.
      </p>

      <h2 id="presets">Presets</h2>
      <p>
        On <samp>Perform</samp>, tap <samp>Save as preset</samp> (the disk icon) and enter a name.
        In <samp>Presets</samp>, tap one to load it. Swipe it left, or tap its three dots, for
        <samp>Rename</samp>, <samp>Duplicate</samp> and <samp>Delete</samp>.
      </p>
      <p>
        A foot switch on <samp>Next preset</samp> steps down the list from the top, newest first.
        Save a set list from the last song to the first.
      </p>

      <h2 id="host">In a host app</h2>
      <ol>
        <li>
          Open Teyura once. Then, in your host, add Teyura to a track from its list of Audio Unit
          effects.
        </li>
        <li>
          Open the plug-in’s panel, pick an effect, and move its sliders or choose
          <samp>Motion</samp>. Hosts don’t let plug-ins use the camera.
        </li>
        <li>
          Automate any parameter from the host. To bounce a tilt performance, record it as
          automation first.
        </li>
      </ol>
      <p>The plug-in and the app share the same presets.</p>

      <h2 id="troubleshooting">Troubleshooting</h2>
      <h3>No sound</h3>
      <ul>
        <li>
          Look for a banner on <samp>Perform</samp>. It names the cause and offers the next step.
        </li>
        <li>
          If <samp>IN</samp> doesn’t move, check the cable, the input selected in
          <samp>Sources</samp>, and the microphone permission.
        </li>
        <li>
          If <samp>IN</samp> moves but <samp>OUT</samp> doesn’t, turn on <samp>Monitoring</samp> in
          <samp>Sources</samp>. If both move, check the volume after the phone.
        </li>
        <li>
          If an instrument is silent, check your keyboard’s switch under <samp>MIDI sources</samp>,
          and set <samp>Instrument channel</samp> to <samp>Omni</samp>.
        </li>
        <li>
          If the sound crackles, choose a larger <samp>Buffer size</samp> in <samp>Sources</samp>.
        </li>
      </ul>
      <h3>Howling feedback</h3>
      <ul>
        <li>
          Turn the volume down, or turn <samp>Monitoring</samp> off. Then use wired headphones or an
          interface.
        </li>
        <li>
          <samp>Microphone muted</samp> means that the built-in microphone would play into the
          built-in speaker. Lower the volume before you tap <samp>Listen anyway</samp>.
        </li>
        <li>
          <samp>Interface disconnected</samp> means that Teyura has switched to the built-in
          microphone and muted it. Plug the interface back in, and your sound returns by itself.
        </li>
      </ul>
      <h3><samp>Hand not detected</samp></h3>
      <ul>
        <li>
          Face your palm to the camera, with your wrist in the picture and clear of your sleeve.
        </li>
        <li>Add light, and keep stage lamps out of the lens.</li>
        <li>
          Lower the <samp>Confidence threshold</samp> in <samp>Settings</samp>. If values then jump,
          lengthen <samp>Gesture smoothing</samp>.
        </li>
        <li>On a very dark stage, use <samp>Motion</samp>.</li>
      </ul>
    </main>
  </body>
</html>
