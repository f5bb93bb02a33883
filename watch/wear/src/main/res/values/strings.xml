<resources>
  <string name="app_name" translatable="false">Ambleline</string>

  <string name="connecting_title">Connecting…</string>
  <string name="connecting_detail">Looking for your phone.</string>
  <string name="disconnected_title">Phone not connected</string>
  <string name="disconnected_detail">Keep it nearby, with Bluetooth on.</string>
  <string name="idle_title">Start on phone</string>
  <string name="idle_detail">Then pause or end your walk from here.</string>

  <string name="status_recording">Recording</string>
  <string name="status_paused">Paused</string>
  <string name="elapsed_description">Elapsed time, %1$s</string>
  <string name="distance_description">Distance, %1$s</string>

  <string name="action_pause">Pause</string>
  <string name="action_resume">Resume</string>
  <string name="action_end">End</string>

  <string name="end_title">End this walk?</string>
  <string name="end_detail">It will be saved on your phone.</string>
  <string name="end_confirm">End and save</string>
  <string name="end_cancel">Keep walking</string>

  <string name="walk_saved">Walk saved</string>
  <string name="pause_failed">Could not pause</string>
  <string name="resume_failed">Could not resume</string>
  <string name="end_failed">Not saved. Check your phone.</string>
</resources>
