<resources>
    <string name="app_name">DogTrainingToolkit</string>
</resources>
