<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Gatefold</string>

    <string name="input_built_in_microphone">Built-in microphone</string>
    <string name="input_headset_microphone">Headset microphone</string>
    <string name="input_line">Line input</string>

    <string name="midi_unnamed_device">MIDI device</string>
    <string name="midi_port_name">%1$s, port %2$d</string>

    <string name="audio_channel_name">Background audio</string>
    <string name="audio_notification_title">Gatefold is running</string>
    <string name="audio_notification_with_input">Your audio input is playing through the effect.</string>
    <string name="audio_notification_without_input">The effect is on. Audio input is off.</string>
    <string name="audio_notification_stop">Stop audio</string>
</resources>
