name: aaspaas-map
channels:
  - conda-forge
dependencies:
  - cartopy_offlinedata=0.25.0
  - libgdal-core=3.13
