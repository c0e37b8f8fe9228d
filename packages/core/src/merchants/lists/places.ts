/** US states, Canadian provinces and Australian states, which card networks write after the town. */
export const REGIONS = `al ak az ar ca co ct dc de fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm
  ny nc nd oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy ab bc mb nb ns on qc sk nsw vic qld tas`;

export const COUNTRY_CODES = `us usa uk gb gbr ie irl can au aus nz nzl deu fr fra es esp it ita nl nld be bel pt prt
  ch che at aut se swe dk dnk pl pol cz cze lu lux mx mex br bra jp jpn sg sgp za`;

/** Start a town's name of two words. */
export const TOWN_STARTS = `san santa los las el new fort ft st saint mount mt north south east west port lake palm
  long grand`;

export const TOWNS = `london, birmingham, manchester, leeds, liverpool, sheffield, bristol, newcastle, nottingham,
  leicester, coventry, bradford, southampton, portsmouth, plymouth, brighton, reading, oxford, cambridge, york, derby,
  norwich, exeter, milton keynes, swindon, luton, croydon, edinburgh, glasgow, aberdeen, dundee, cardiff, swansea,
  belfast, dublin, cork, galway, new york, brooklyn, los angeles, chicago, houston, phoenix, philadelphia, san antonio,
  san diego, dallas, san jose, austin, san francisco, seattle, denver, washington, boston, nashville, portland,
  las vegas, atlanta, miami, orlando, tampa, minneapolis, detroit, baltimore, pittsburgh, charlotte, columbus,
  sacramento, oakland, boulder, salt lake city, kansas city, oklahoma city, jersey city, ann arbor, palo alto,
  mountain view, colorado springs, toronto, montreal, vancouver, calgary, ottawa, edmonton, sydney, melbourne,
  brisbane, perth, adelaide, auckland, wellington, berlin, hamburg, munchen, muenchen, koln, koeln, frankfurt,
  stuttgart, dusseldorf, duesseldorf, leipzig, dresden, hannover, wien, zurich, geneve, basel, bern, paris, lyon,
  marseille, toulouse, bordeaux, lille, nantes, madrid, barcelona, valencia, sevilla, zaragoza, malaga, bilbao, lisboa,
  porto, roma, milano, torino, napoli, amsterdam, rotterdam, utrecht, den haag, bruxelles, antwerpen, luxembourg,
  stockholm, oslo, kobenhavn, helsinki, warszawa, krakow, praha, brno, budapest, cdmx, ciudad de mexico, guadalajara,
  monterrey, bogota, medellin, lima, santiago, buenos aires, sao paulo, rio de janeiro, tokyo, singapore, hong kong,
  dubai, mumbai, bangalore, cape town, johannesburg`;

/** After one of these, the word before is an address and not a trade: Church Street, Station Road. */
export const STREETS = `street st road rd avenue ave lane ln square sq place pl way drive blvd hill`;
