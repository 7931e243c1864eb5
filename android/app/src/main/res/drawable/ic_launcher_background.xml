<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="0"
        android:startColor="@color/gradient_start"
        android:endColor="@color/gradient_end" />
</shape>
