import type { PlanSource } from './plan';

export interface GreatDrive extends PlanSource {
  title: string;
  region: string;
  terrain: 'peaks' | 'mesas' | 'hills' | 'sea';
  distanceM: number;
  /** A few points of the route as a polyline. It is stored so that the roads need not load at launch. */
  outline: string;
}

/** Model-written. None uses a seasonal road, so each holds in any month. */
export const GREAT_DRIVES: GreatDrive[] = [
  {
    title: 'Rockies to Red Rock',
    region: 'Colorado, Utah',
    terrain: 'mesas',
    start: { label: 'Denver', lat: 39.739, lon: -104.985 },
    vias: [],
    destination: { label: 'Moab', lat: 38.573, lon: -109.55 },
    distanceM: 570_200,
    outline:
      'ognxjAtyyfgEfxY`{xJvky@fqz@_hiCf`nXnmjCnj`EwhK~anGnnxBfbaJf}kGnsfFoezGfq{GnriAvmoGoj|A~w}IwdlBvdeC~noBvqrG~kOnmoM~ajDvfbI_mVnmsPfcgCnwoW~kaA~sdEfpbFvunHfidMfaoGv~OftuRgckFnvuNvdsAvtkKvliNfe~PwvI~z{Wns{CwiRvynLw_qGnzaCyj`F',
  },
  {
    title: 'Big Sur Coast',
    region: 'California',
    terrain: 'sea',
    start: { label: 'Monterey', lat: 36.6, lon: -121.895 },
    vias: [{ label: 'Big Sur', lat: 36.27, lon: -121.808 }],
    destination: { label: 'Morro Bay', lat: 35.366, lon: -120.85 },
    distanceM: 202_100,
    outline:
      'g|}xdAvxyngF_gEw~aAf_y@fecBvo|@g_G~{t@nzv@nyo@nvAffuDwpcA~bmAwj@vtm@oe`@nic@nwHnyaBwvxD~a_Bo{vAnq{A_skCnxzAoq{Afn{DwwtBnul@wdeCng}EgmpAnmjCgegEvl`A_nv@vky@gqa@~ep@~fE~bfBob}@~zfAoy~Eno_CggqBn_~DomnFvbl@wsxAw|A_cmAdh}C_kiB',
  },
  {
    title: 'Blue Ridge Parkway',
    region: 'Appalachians',
    terrain: 'hills',
    prefersScenic: true,
    start: { label: 'Roanoke', lat: 37.271, lon: -79.941 },
    vias: [
      { label: 'Mabry Mill', lat: 36.75, lon: -80.405 },
      { label: 'Doughton Park', lat: 36.435, lon: -81.177 },
      { label: 'Blowing Rock', lat: 36.135, lon: -81.678 },
      { label: 'Linn Cove Viaduct', lat: 36.095, lon: -81.812 },
    ],
    destination: { label: 'Little Switzerland', lat: 35.849, lon: -82.09 },
    distanceM: 380_000,
    outline:
      'yjzafA~wenwC}qcDwtlEnjyE~_qA~lzB~slK~axBvp|Av`tD_mo@fcgCn}dBnq|HneiMnqmC~zm@vgaC~aqC_mV~hjKva{DfocLngoG~djG_zMfulF~z_BnkjAvsf@fekH~bqDfgf@_db@fvdA~}mCvqnDnlFvcpDf_}Cv~zAvxAxgeAoth@ihJfbu@~r}D~tvGngvFndr@v_{BnazC~pr@~_x@fbkE',
  },
  {
    title: 'Olympic Loop',
    region: 'Washington',
    terrain: 'peaks',
    start: { label: 'Olympia', lat: 47.038, lon: -122.901 },
    vias: [
      { label: 'Port Angeles', lat: 48.118, lon: -123.431 },
      { label: 'Forks', lat: 47.95, lon: -124.385 },
      { label: 'Aberdeen', lat: 46.975, lon: -123.816 },
    ],
    destination: { label: 'Olympia', lat: 47.038, lon: -122.901 },
    distanceM: 530_600,
    outline:
      'ic~uxAzigliFedkBrneJ_usK~y|D_w}HwybCgvbLgvbLw_{Bweh@_ksAfz`BonfA_jeBwqhLnoB~ge@v_xFgyyAfrsBokcB~dlUfifBnw{Gni|@~{ip@neoE~ok@vamFgjuHf{rDvi~Hvr}Jgj_Dgan@wgaCnuiDoopVvhpInt~@ncvBfnpB~`qBgwoDvbbEfecB~vgDgv}A_zf@ggxZ_hpBwfpG|k^sxpV',
  },
  {
    title: 'Zion to Capitol Reef',
    region: 'Utah',
    terrain: 'mesas',
    start: { label: 'Springdale', lat: 37.189, lon: -112.999 },
    vias: [{ label: 'Escalante', lat: 37.77, lon: -111.602 }],
    destination: { label: 'Torrey', lat: 38.299, lon: -111.419 },
    distanceM: 307_000,
    outline:
      'qgy|eAz~{ovEedw@kum@g|uAgnjJnyhAwatEwd~Col|C_ycC_}IgecBwkkBwemJofkCor{B_j~BoxlC_tn@nv~Bg|~Nvf~EofrBfzU_tgAgjtAgpeBgrh@wm}E_ibEwbpCoggAgc`Dol_@ocoCflbBguzDol_@_cxCghxB_syAgssCnpmBgne@wz~@_~fD~hSoaaCottEwugInl_@inuCzluC',
  },
  {
    title: 'Florida Keys',
    region: 'Florida',
    terrain: 'sea',
    start: { label: 'Miami', lat: 25.774, lon: -80.194 },
    vias: [],
    destination: { label: 'Key West', lat: 24.556, lon: -81.783 },
    distanceM: 263_100,
    outline:
      '_eedp@ftu}wC_qYnqP~rNvucF~unBoaDnysCv`bC~_nE_~i@~{[~y_AvpcAnul@fliAffjBng~L_dtA~bt@wu[~wq@wrqAvvyKfwwJ~b[fdcAfd|A~qkB~axB~bjEovA~vcAfbu@~y_AfwvCnxmJv`w@~hmGffjB~_rHfw@fcc@weh@~wX~vQvlkCguKvabDvvb@n|vB~unB~|qE~v{@`u}E',
  },
  {
    title: 'North Shore',
    region: 'Minnesota',
    terrain: 'hills',
    start: { label: 'Duluth', lat: 46.783, lon: -92.107 },
    vias: [],
    destination: { label: 'Grand Portage', lat: 47.964, lon: -89.685 },
    distanceM: 235_900,
    outline:
      'kalfxA~kytnDzvJne@wg~F_qiL_pdAgenDow~CwztEgw@okq@_cmAwziCwcs@owa@ooBwfo@oofBwe~D_mhAwi}Awtm@ww{AwgsD_`nE_he@oqbAoekBozhBgrlC_{cEwksH_gkPwbbEobfNwkrAgd}H_nv@wzqIoh\\_uu@w}H_dmBgraAg{}F_kz@oyaBw}sAou_I_xjAonxBard@q|I',
  },
  {
    title: 'Mountains to Acadia',
    region: 'New England',
    terrain: 'peaks',
    start: { label: 'Lincoln', lat: 44.046, lon: -71.67 },
    vias: [
      { label: 'Crawford Notch', lat: 44.219, lon: -71.411 },
      { label: 'Camden', lat: 44.21, lon: -69.065 },
    ],
    destination: { label: 'Bar Harbor', lat: 44.388, lon: -68.204 },
    distanceM: 444_800,
    outline:
      'q|i_sAvuavgCegdJweNohnAwtkK~tkEorfEfoiDohu@ojcAobpIf_hFweeD_zjCoyxMfoSgomGvfzBw{~A~|xD_hjJfowBozv@_{_BoyeE_z`H_qdBgyhGgmeXwvfCwfzBwuxCvrF~t}Fg~pk@_}|GojrFo_~DvtxBwhKgeuC_pvBgusE_wnC_hwAvgv@winUv~sBwyiB~ovBwuBwlNwvqE~_qA_xcB',
  },
];
