<resources>
    <color name="splash_background">@color/window_background</color>
    <color name="window_background">#121212</color>
</resources>
