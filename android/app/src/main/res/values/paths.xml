<resources>
    <!-- Lucide's "leaf" icon (ISC licence), in a 24 x 24 viewport. -->
    <string name="leaf_path" translatable="false">M11,20 a10,10 0 0 0 10,-10 a25.9,25.9 0 0 0 -1.04,-7.281 a1,1 0 0 0 -1.755,-0.325 C15.833,5.5 13,5.5 9.8,6.1 A7,7 0 0 0 11,20 M2,21 a5,5 0 0 1 2.911,-4.544 C7.613,15.212 8.351,15.24 11,13</string>
</resources>
