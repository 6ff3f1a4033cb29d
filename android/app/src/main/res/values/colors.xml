<resources>
    <color name="primary">#A63A17</color>
    <color name="background">#F4F2F0</color>
</resources>
