<resources>
    <color name="primary">#1976D2</color>
    <color name="splash_background">@color/primary</color>
    <color name="window_background">#F5F5F5</color>
</resources>
