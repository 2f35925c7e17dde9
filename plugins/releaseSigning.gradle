// The variables are read when Gradle runs, so no secret is written into the generated project.
def requiredVariables = [
    'SPAREKEEP_KEYSTORE_PATH',
    'SPAREKEEP_KEYSTORE_PASSWORD',
    'SPAREKEEP_KEY_ALIAS',
    'SPAREKEEP_KEY_PASSWORD',
]
def missingVariables = requiredVariables.findAll { name -> !System.getenv(name) }

if (missingVariables.isEmpty()) {
    def releaseSigning = android.signingConfigs.create('release')
    releaseSigning.storeFile = file(System.getenv('SPAREKEEP_KEYSTORE_PATH'))
    releaseSigning.storePassword = System.getenv('SPAREKEEP_KEYSTORE_PASSWORD')
    releaseSigning.keyAlias = System.getenv('SPAREKEEP_KEY_ALIAS')
    releaseSigning.keyPassword = System.getenv('SPAREKEEP_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseSigning
} else {
    android.buildTypes.release.signingConfig = null

    // This script also runs for debug builds, so only a task graph that packages a release fails.
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:packageReleaseBundle')) {
            throw new GradleException(
                "Cannot sign the release build: ${missingVariables.join(', ')} not set. " +
                'See docs/building.md.'
            )
        }
    }
}
